<resources>
    <color name="brand">#085CA7</color>
    <color name="accent">#085CA7</color>
    <color name="page">#F1F2F7</color>
</resources>
