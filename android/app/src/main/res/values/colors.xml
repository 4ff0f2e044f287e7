<resources>
    <color name="page">#0B1B24</color>
</resources>
