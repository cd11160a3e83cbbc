<resources>
    <string name="app_name">Setlight</string>
</resources>
