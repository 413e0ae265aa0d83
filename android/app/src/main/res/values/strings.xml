<resources>
    <string name="app_name">Safelight</string>
</resources>
