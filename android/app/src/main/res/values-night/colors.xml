<resources>
    <color name="app_accent">#5FD0DC</color>
    <color name="app_background">#0B151E</color>
</resources>
