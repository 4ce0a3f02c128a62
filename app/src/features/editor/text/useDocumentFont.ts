import { getFontAssetName, type FontStyle } from "@sheaf/common/text/textStyle";
import { isLoaded, loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { useServices } from "../../../app/ServicesContext";

/** Loads the font file that the engine embeds for `style`, and returns its family name once it is ready. */
export function useDocumentFont(style: FontStyle): string | undefined {
  const { loadEngineAsset } = useServices();
  const assetName = getFontAssetName(style);
  const fontFamily = `document-${assetName.replace(".ttf", "")}`;
  const [loadedFamily, setLoadedFamily] = useState<string>();

  useEffect(() => {
    // The system font stands in for one that fails to load; the saved text is unaffected.
    loadEngineAsset(assetName)
      .then((uri) => loadAsync(fontFamily, uri))
      .then(
        () => setLoadedFamily(fontFamily),
        () => undefined,
      );
  }, [assetName, fontFamily, loadEngineAsset]);

  return isLoaded(fontFamily) ? fontFamily : loadedFamily;
}
