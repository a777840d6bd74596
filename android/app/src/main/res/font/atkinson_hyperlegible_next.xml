<?xml version="1.0" encoding="utf-8"?>
<!-- Copies of src/assets/fonts, because a resource name must be lower case. -->
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font
        app:font="@font/atkinson_hyperlegible_next_regular"
        app:fontStyle="normal"
        app:fontWeight="400" />
    <font
        app:font="@font/atkinson_hyperlegible_next_bold"
        app:fontStyle="normal"
        app:fontWeight="700" />
    <font
        app:font="@font/atkinson_hyperlegible_next_extra_bold"
        app:fontStyle="normal"
        app:fontWeight="800" />
</font-family>
