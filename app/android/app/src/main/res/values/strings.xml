<resources>
    <string name="app_name">Peshi</string>
</resources>
