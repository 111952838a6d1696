import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";

import type { PhotoViewerProps } from "@/platform/services";

/** Replaces react-native-image-viewing, which cannot be part of a bundle that also targets web. */
export function StandInPhotoViewer({
  uris,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal onRequestClose={onClose} supportedOrientations={["portrait", "landscape"]}>
      <View style={styles.viewer} testID="photo-viewer">
        <Image source={uris[index]} contentFit="contain" style={styles.photo} alt="Photo" />
        <View style={styles.toolbar}>
          <Text style={styles.text}>{`${index + 1} / ${uris.length}`}</Text>
          <Pressable role="button" onPress={() => setIndex((index + 1) % uris.length)}>
            <Text style={styles.text}>Next photo</Text>
          </Pressable>
          <Pressable role="button" onPress={onClose}>
            <Text style={styles.text}>Close</Text>
          </Pressable>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: "#000000" },
  photo: { flex: 1 },
  toolbar: { flexDirection: "row", justifyContent: "center", paddingBottom: 24 },
  text: { color: "#FFFFFF", fontSize: 16, lineHeight: 24, padding: 16 },
});
