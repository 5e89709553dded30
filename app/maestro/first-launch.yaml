# Not yet run on a device. Needs a debug build and the demo shop (npm start).
appId: com.sportswearshop
name: A new shopper picks a region and reaches the shop
---
- launchApp:
    clearState: true
    clearKeychain: true
- tapOn:
    id: onboarding-region-GB
- tapOn:
    id: onboarding-button-skip
- tapOn:
    id: dock-tab-shop
- assertVisible: Women
