<resources>
    <color name="brand">#1db3b3</color>
    <color name="accent">#0f7777</color>
</resources>
