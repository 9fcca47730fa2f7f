<!-- The same values as in src/shared/theme/tokens.ts. -->
<resources>
    <color name="background">#0c112e</color>
    <color name="primary">#b0c6ff</color>
    <color name="primary_strong">#558dff</color>
</resources>
