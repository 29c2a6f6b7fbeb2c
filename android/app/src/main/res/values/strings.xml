<resources>
    <string name="app_name">Litremark</string>
</resources>
