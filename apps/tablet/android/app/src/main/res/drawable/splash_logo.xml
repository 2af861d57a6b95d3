<!-- assets/mark.svg at 108 dp, on the 288 dp canvas of a splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="192"
  android:viewportHeight="192">
  <group android:translateX="60" android:translateY="60">
    <path
      android:fillColor="@color/brand"
      android:pathData="M17 0h38a17 17 0 0 1 17 17v38a17 17 0 0 1 -17 17h-38a17 17 0 0 1 -17 -17v-38a17 17 0 0 1 17 -17z" />
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M17 22h5q2 0 2 2v28q0 2 -2 2h-5q-2 0 -2 -2v-28q0 -2 2 -2zM17.9 26.5h3.2a0.9 0.9 0 0 1 0 1.8h-3.2a0.9 0.9 0 0 1 0 -1.8zM17.9 47.7h3.2a0.9 0.9 0 0 1 0 1.8h-3.2a0.9 0.9 0 0 1 0 -1.8z" />
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M28 17h6q2 0 2 2v33q0 2 -2 2h-6q-2 0 -2 -2v-33q0 -2 2 -2zM28.9 21.5h4.2a0.9 0.9 0 0 1 0 1.8h-4.2a0.9 0.9 0 0 1 0 -1.8zM28.9 47.7h4.2a0.9 0.9 0 0 1 0 1.8h-4.2a0.9 0.9 0 0 1 0 -1.8z" />
    <group android:pivotX="47.5" android:pivotY="54.4" android:rotation="-17">
      <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M49.5 20.4h5q2 0 2 2v30q0 2 -2 2h-5q-2 0 -2 -2v-30q0 -2 2 -2zM50.4 24.9h3.2a0.9 0.9 0 0 1 0 1.8h-3.2a0.9 0.9 0 0 1 0 -1.8zM50.4 48.1h3.2a0.9 0.9 0 0 1 0 1.8h-3.2a0.9 0.9 0 0 1 0 -1.8z" />
    </group>
  </group>
</vector>
