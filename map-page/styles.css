/* Tiles are light in both color schemes, so only the backdrop has dark values. */
body {
  --backdrop: #e8edf0;
  --grid-line: #dce3e8;
  --label-text: #071952;
  --main-pin: #d32f2f;
  --second-pin: #027582;
  --marker: #055083;
  --own-position: #1a73e8;
  --shadow: 0 1px 3px rgb(7 25 82 / 40%);

  margin: 0;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  user-select: none;
}

body.dark {
  --backdrop: #0b151e;
  --grid-line: #1b2a37;
}

#map {
  position: fixed;
  inset: 0;
  background-color: var(--backdrop);
  background-image:
    linear-gradient(var(--grid-line) 1px, transparent 1px),
    linear-gradient(90deg, var(--grid-line) 1px, transparent 1px);
  background-size: 48px 48px;
  font:
    700 13px / 18px system-ui,
    sans-serif;
}

/* The shadow keeps the dark backdrop out of the antialiased edges between tiles. */
.dark .leaflet-tile-pane {
  filter: drop-shadow(0 0 0 white) brightness(0.8);
}

.tile-image {
  position: absolute;
  transform-origin: 0 0;
}

.content {
  position: absolute;
}

.label {
  display: block;
  max-width: 160px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.pin .content {
  transform: translate(-50%, -100%);
}

.pin svg {
  display: block;
  filter: drop-shadow(var(--shadow));
}

.pin path {
  stroke: white;
  stroke-linejoin: round;
  stroke-width: 2.5;
}

.pin circle {
  fill: white;
}

.pin .label {
  position: absolute;
  top: calc(100% + 6px);
  left: 50%;
  padding: 3px 10px;
  border-radius: 12px;
  background: white;
  box-shadow: var(--shadow);
  color: var(--label-text);
  transform: translateX(-50%);
}

.main-pin svg {
  width: 40px;
  fill: var(--main-pin);
}

.second-pin svg {
  width: 32px;
  fill: var(--second-pin);
}

.callout .content {
  filter: drop-shadow(var(--shadow));
  transform: translate(-50%, calc(-100% - 7px));
}

.callout .label {
  min-width: 12px;
  padding: 5px 8px;
  border: 2px solid white;
  border-radius: 16px;
  background: var(--marker);
  color: white;
  text-align: center;
}

/* The pointer from the callout to its coordinate. */
.callout .content::after {
  content: '';
  position: absolute;
  bottom: -4px;
  left: calc(50% - 5px);
  width: 8px;
  height: 8px;
  border: solid white;
  border-width: 0 2px 2px 0;
  background: var(--marker);
  transform: rotate(45deg);
}

.dot .content {
  width: 10px;
  height: 10px;
  border: 2px solid white;
  border-radius: 50%;
  background: var(--marker);
  box-shadow: var(--shadow);
  transform: translate(-50%, -50%);
}

.own-position .content {
  width: 14px;
  height: 14px;
  border-width: 3px;
  background: var(--own-position);
}

.accuracy-circle {
  fill: var(--own-position);
  fill-opacity: 0.15;
  stroke: var(--own-position);
  stroke-opacity: 0.6;
  stroke-width: 1;
}
