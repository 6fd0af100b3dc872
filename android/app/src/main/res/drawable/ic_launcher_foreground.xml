<!-- Drawn by scripts/native/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M40,36 L78,48 L69,61 L35.3,50.4 Z M73.6,54.6 L79,56.3 L76.6,63.4 L69,61 M50,55 L46.5,66 L34,66 M34,59.5 L34,72.5"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.2" />
</vector>
