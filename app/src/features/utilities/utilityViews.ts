import { useSettingsStore } from "../settings/services/settingsStore";
import type { ToolView, ToolViews } from "../tools/ToolView";
import { RemoteConsentForm } from "./components/RemoteConsentForm";
import { DnsLookupScreen } from "./screens/DnsLookupScreen";
import { IpLocationScreen } from "./screens/IpLocationScreen";
import { QrCodeScreen } from "./screens/QrCodeScreen";
import { UnitConverterScreen } from "./screens/UnitConverterScreen";
import { UrlParserScreen } from "./screens/UrlParserScreen";
import { UserAgentScreen } from "./screens/UserAgentScreen";

const remoteConverterView: ToolView = {
  Form: RemoteConsentForm,
  getInitialOptions: () => ({
    consentGiven: useSettingsStore.getState().remoteConsentRemembered,
  }),
};

export const utilityViews: ToolViews = {
  "qr-code": { Screen: QrCodeScreen },
  "unit-converter": { Screen: UnitConverterScreen },
  "ip-location": { Screen: IpLocationScreen },
  "dns-lookup": { Screen: DnsLookupScreen },
  "user-agent": { Screen: UserAgentScreen },
  "url-parser": { Screen: UrlParserScreen },
  "powerpoint-to-pdf": remoteConverterView,
  "any-to-pdf": remoteConverterView,
};
