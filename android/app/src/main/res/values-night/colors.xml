<resources>
    <color name="page_background">#110F28</color>
</resources>
