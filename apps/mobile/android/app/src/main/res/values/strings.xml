<resources>
    <string name="app_name">志愿参谋</string>
</resources>
