import { registerRootComponent } from "expo";

import { createAppRoot } from "@/app-root";
import { createDeviceServices } from "@/platform/device/device-services";
import { DevicePhotoViewer } from "@/platform/device/photo-viewer";

const services = createDeviceServices({
  documentDirectoryName: "files",
  PhotoViewer: DevicePhotoViewer,
});

registerRootComponent(createAppRoot(services));
