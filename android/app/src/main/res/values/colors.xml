<resources>
    <color name="background">#F4F7F7</color>
    <color name="primary">#08676A</color>
    <color name="launcher_background">#08676A</color>
</resources>
