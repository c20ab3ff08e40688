import { recordCalls } from '../requests';

const DeviceService = recordCalls('/devices');

export default DeviceService;
