<resources>
    <string name="app_name">Lakeside</string>
</resources>
