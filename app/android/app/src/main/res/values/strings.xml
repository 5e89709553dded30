<resources>
    <string name="app_name">Sportswear Shop</string>
</resources>
