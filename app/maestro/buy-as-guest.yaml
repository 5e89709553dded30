# Not yet run on a device. Needs a debug build and the demo shop (npm start).
appId: com.sportswearshop
name: A guest finds a T-shirt and pays for it with a test card
---
- runFlow: first-launch.yaml
- tapOn:
    id: shop-button-search
- inputText: run club t-shirt women
- pressKey: Enter
- tapOn:
    id: card-link-product
    index: 0
- tapOn:
    id: product-button-add
- tapOn:
    id: product-size
    enabled: true
    childOf:
      id: product-size-sheet
- tapOn:
    id: product-button-bag
- tapOn:
    id: bag-button-checkout
- runFlow:
    file: steps/type.yaml
    env: { FIELD: checkout-field-email, TEXT: wren@example.com }
- runFlow:
    file: steps/type.yaml
    env: { FIELD: address-field-name, TEXT: Wren Okafor }
- runFlow:
    file: steps/type.yaml
    env: { FIELD: address-field-line1, TEXT: 14 Quarry Rise }
- runFlow:
    file: steps/type.yaml
    env: { FIELD: address-field-city, TEXT: Leeds }
- runFlow:
    file: steps/type.yaml
    env: { FIELD: address-field-postcode, TEXT: LS1 4AP }
- runFlow:
    file: steps/type.yaml
    env: { FIELD: checkout-field-card-number, TEXT: '4242424242424242' }
- runFlow:
    file: steps/type.yaml
    env: { FIELD: checkout-field-card-expiry, TEXT: '1239' }
- runFlow:
    file: steps/type.yaml
    env: { FIELD: checkout-field-card-code, TEXT: '123' }
- tapOn:
    id: checkout-button-place
- assertVisible:
    id: confirmation-accepted
