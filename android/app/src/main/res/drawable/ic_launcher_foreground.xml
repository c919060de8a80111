<!-- The glyph of assets/logo.svg, inside the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="1.75"
    android:scaleY="1.75"
    android:translateX="33"
    android:translateY="33">
    <path
      android:pathData="M10 21H2 M10 3H7a2 2 0 0 0 -2 2v16 M14 12h0.01 M19 21V5a2 2 0 0 0 -1.675 -1.974l-6.163 -1.013A1 1 0 0 0 10 3v18a1 1 0 0 0 1.124 0.992z M22 21h-3"
      android:strokeColor="#000000"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="2" />
  </group>
</vector>
