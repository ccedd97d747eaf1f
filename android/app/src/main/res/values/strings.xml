<resources>
    <string name="app_name" translatable="false">Cachette</string>
</resources>
