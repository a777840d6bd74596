<resources>
    <string name="app_name">Papertell</string>
</resources>
