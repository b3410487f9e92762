<resources>
    <string name="app_name">Jotbell</string>
</resources>
