<resources>
    <color name="app_accent">#027582</color>
    <color name="app_background">#F3F6F8</color>
</resources>
