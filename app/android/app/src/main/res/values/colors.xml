<resources>
    <color name="page">#FFFFFF</color>
    <color name="ink">#1D1F23</color>
</resources>
