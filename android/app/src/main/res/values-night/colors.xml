<resources>
    <color name="accent">#F08F6C</color>
    <color name="window_background">#151211</color>
</resources>
