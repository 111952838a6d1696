import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from "react";
import { BackHandler, Keyboard, Platform, StyleSheet, View } from "react-native";

/** Content by overlay id, in the order of opening. */
type Layers = ReadonlyMap<string, ReactNode>;

const LayersContext = createContext<Layers>(new Map());
const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(null);

/** Separate from OverlayHost, so that a provider between the two both opens and serves overlays. */
export function OverlayProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      <LayersContext value={layers}>{children}</LayersContext>
    </SetLayersContext>
  );
}

/**
 * Draws overlays above `children`. React Native's Modal is not used because iOS cannot present
 * two sibling modals, such as a confirmation over a sheet.
 */
export function OverlayHost({ children }: { readonly children: ReactNode }): ReactElement {
  const layers = use(LayersContext);
  return (
    <>
      <View collapsable={false} aria-hidden={layers.size > 0} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </>
  );
}

interface OverlayProps {
  /** Handles Android Back while this is the top overlay. */
  readonly onBack: () => void;
  /** Rendered in OverlayHost, so only the contexts above the host are available. */
  readonly children: ReactNode;
}

/** Covers the whole app while it is mounted. */
export function Overlay({ onBack, children }: OverlayProps): ReactElement | null {
  const setLayers = use(SetLayersContext);
  if (setLayers === null) throw new Error("Overlay requires an OverlayProvider ancestor");
  const id = useId();

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [id, setLayers]);

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, children));
  }, [id, setLayers, children]);

  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
