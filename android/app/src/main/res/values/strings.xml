<resources>
    <string name="app_name">Pharma CRM</string>
</resources>
