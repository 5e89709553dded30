# Types TEXT into the field whose test id is FIELD.
appId: com.sportswearshop
---
- scrollUntilVisible:
    element:
      id: ${FIELD}
- tapOn:
    id: ${FIELD}
- inputText: ${TEXT}
