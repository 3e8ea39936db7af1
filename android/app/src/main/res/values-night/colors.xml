<resources>
    <color name="accent">#83ADD3</color>
    <color name="page">#040303</color>
</resources>
