# Not yet run on a device. Needs a debug build and the demo shop (npm start).
appId: com.sportswearshop
name: A shopper filters the women's range, opens a product and comes back to the same list
---
- runFlow: first-launch.yaml
- tapOn:
    id: shop-chip-all
- tapOn:
    id: list-chip-filters
- scrollUntilVisible:
    element: 'Black.*'
- tapOn: 'Black.*'
- tapOn:
    id: filter-button-show
- assertVisible:
    id: list-chip-applied
- tapOn:
    id: card-link-product
    index: 0
- assertVisible:
    id: product-button-add
- tapOn:
    id: top-bar-back
- assertVisible:
    id: list-chip-applied
