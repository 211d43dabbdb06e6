<resources>
    <color name="background">#0C1718</color>
    <color name="primary">#5ED4D4</color>
</resources>
