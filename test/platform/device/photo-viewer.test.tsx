import { fireEvent, screen } from "@testing-library/react-native";
import { Image, Modal, VirtualizedList } from "react-native";

import { DevicePhotoViewer } from "@/platform/device/photo-viewer";

import { flushUpdates, setWindowSize } from "../../support/render-app";
import { renderWithUi } from "../../support/render-with-ui";

const URIS = ["file:///a.jpg", "file:///b.jpg", "file:///c.jpg"];

async function renderViewer(onClose: () => void = jest.fn()): Promise<void> {
  jest.useFakeTimers();
  jest.spyOn(Image, "getSizeWithHeaders").mockImplementation();
  setWindowSize("phone");
  renderWithUi(<DevicePhotoViewer uris={URIS} initialIndex={1} onClose={onClose} />);
  await flushUpdates();
}

test("the viewer shows the number of the initial photo", async () => {
  await renderViewer();

  expect(screen.getByText("2 / 3")).toBeOnTheScreen();
});

test("the Close button calls onClose", async () => {
  const onClose = jest.fn();
  await renderViewer(onClose);

  fireEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe("the patch of react-native-image-viewing", () => {
  test("allows landscape", async () => {
    await renderViewer();

    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain("landscape");
  });

  test("resizes the pages when the window size changes", async () => {
    await renderViewer();

    setWindowSize("tablet");
    await flushUpdates();

    const { getItemLayout } = screen.UNSAFE_getByType(VirtualizedList).props;
    expect(getItemLayout(URIS, 1)).toEqual({ length: 1280, offset: 1280, index: 1 });
  });
});
