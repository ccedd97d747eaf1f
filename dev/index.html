<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cachette</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Figtree-Regular;
        src: url(/assets/assets/fonts/Figtree-Regular.ttf);
      }
      @font-face {
        font-family: Figtree-SemiBold;
        src: url(/assets/assets/fonts/Figtree-SemiBold.ttf);
      }
      @font-face {
        font-family: Figtree-Bold;
        src: url(/assets/assets/fonts/Figtree-Bold.ttf);
      }
      @font-face {
        font-family: JetBrainsMonoNL-Medium;
        src: url(/assets/assets/fonts/JetBrainsMonoNL-Medium.ttf);
      }
      :root {
        color-scheme: light dark;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 40px;
        height: 100dvh;
        margin: 0;
        overflow: hidden;
        background: light-dark(#d8dfe5, #05090d);
        color: light-dark(#071952, #eaf2f6);
        font:
          14px Figtree-Regular,
          sans-serif;
      }
      #app {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
        background: #055083;
      }
      #app:empty::before {
        content: 'Loading Cachette…';
        margin: auto;
        color: #fff;
      }
      /* As on a phone: no scrollbar gutter, no focus ring on fields, and multiline fields grow. */
      #app * {
        scrollbar-width: none;
      }
      #app :is(input, textarea) {
        outline: none;
      }
      #app textarea {
        field-sizing: content;
      }
      #panel {
        display: none;
      }
      @media (min-width: 760px) {
        #app {
          width: 390px;
          height: min(844px, 100dvh - 40px);
          border-radius: 32px;
          box-shadow:
            0 0 0 8px light-dark(#101b25, #273846),
            0 24px 60px #07195240;
        }
        #panel {
          display: block;
          box-sizing: border-box;
          width: 300px;
          max-height: calc(100dvh - 40px);
          overflow: auto;
          padding: 20px;
          border-radius: 16px;
          background: light-dark(#fff, #15222e);
        }
      }
      #panel h2 {
        margin: 0 0 12px;
        font: 18px Figtree-Bold;
      }
      #panel label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        margin-top: 8px;
      }
      #panel select {
        width: 150px;
        padding: 6px;
        border: 1px solid light-dark(#dce3e8, #273846);
        border-radius: 8px;
        background: light-dark(#f3f6f8, #0b151e);
        color: inherit;
        font: inherit;
      }
      #panel pre {
        margin: 16px 0 0;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
        font: 12px JetBrainsMonoNL-Medium;
      }
    </style>
  </head>
  <body>
    <main id="app"></main>
    <aside id="panel"></aside>
    <script>
      // dev/startPreview.ts replaces the placeholder.
      window.tileServerSession = TILE_SERVER_SESSION;
    </script>
    <script src="/dev/main.bundle?platform=web"></script>
  </body>
</html>
