<resources>
    <!-- The "background" and "accent" roles of src/constants/palette.js. -->
    <color name="background">#FCFBF9</color>
    <color name="accent">#0E7490</color>
</resources>
