<resources>
    <string name="app_name">Shelfward</string>
</resources>
