<resources>
    <string name="app_name">Goline</string>
</resources>
