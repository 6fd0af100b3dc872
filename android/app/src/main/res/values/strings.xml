<resources>
    <string name="app_name">Cameras</string>
</resources>
