import { MachineListScreen } from "@/features/machines/machine-list-screen";

export default MachineListScreen;
