<!-- The disc of src/assets/artwork/logo.svg, with transparent stripes, in the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M31.83,57.82 A22.5,22.5 0 1 1 76.17,57.82 Z M32.47,60.52 L75.53,60.52 A22.5,22.5 0 0 1 73.74,64.8 L34.26,64.8 A22.5,22.5 0 0 1 32.47,60.52 Z M36,67.5 L72,67.5 A22.5,22.5 0 0 1 68.62,71.1 L39.38,71.1 A22.5,22.5 0 0 1 36,67.5 Z M64.69,73.8 A22.5,22.5 0 0 1 43.31,73.8 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="radial"
                android:centerX="54"
                android:centerY="42.75"
                android:gradientRadius="36">
                <item android:offset="0" android:color="#FFE0A3" />
                <item android:offset="0.45" android:color="#F5803C" />
                <item android:offset="1" android:color="#B5301E" />
            </gradient>
        </aapt:attr>
    </path>
</vector>
