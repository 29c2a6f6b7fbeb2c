<resources>
    <!-- The "background" and "accent" roles of src/constants/palette.js. -->
    <color name="background">#0F172A</color>
    <color name="accent">#4FD1EA</color>
</resources>
