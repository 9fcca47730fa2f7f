<resources>
    <string name="app_name">Floodlight</string>
</resources>
