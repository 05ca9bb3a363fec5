<resources>
    <string name="app_name">Posolo</string>
</resources>
