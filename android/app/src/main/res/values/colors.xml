<resources>
    <color name="gradient_start">#7A3FD8</color>
    <color name="gradient_midpoint">#4D59D0</color>
    <color name="gradient_end">#1F72C7</color>
    <color name="page_background">#F7F6FB</color>
</resources>
