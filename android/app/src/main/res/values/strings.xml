<resources>
    <string name="app_name">Fovea</string>
</resources>
