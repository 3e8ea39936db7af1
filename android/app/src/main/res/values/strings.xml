<resources>
    <string name="app_name">PharmaCrm</string>
</resources>
