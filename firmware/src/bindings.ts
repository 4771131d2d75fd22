// The C functions of ../native. Each throws when ESP-IDF fails.
import type {
  HttpFailure,
  PinLevel,
  PinPull,
  ResetReason,
  WifiJoinResult,
} from '@tinwire/device-runtime';

/** An opaque reference to a C resource. */
interface Handle<Kind> {
  readonly kind: Kind;
}

export const NO_PIN = -1;

export const system = {
  getUptimeMs: native<() => number>('tin_get_uptime_ms'),
  /** Collects the garbage. Of XS's two pools, slots and chunks, it reports the fuller one. */
  getFreeMemoryBytes: native<() => number>('tin_get_free_memory_bytes'),
  getChipResetReason: native<() => ResetReason>('tin_get_chip_reset_reason'),
  restartChip: native<() => void>('tin_restart_chip'),
  feedWatchdog: native<() => void>('tin_feed_watchdog'),
  isSlotPending: native<() => boolean>('tin_is_slot_pending'),
  confirmSlot: native<() => void>('tin_confirm_slot'),
};

export const storage = {
  registerFilePartition: native<() => void>('tin_register_file_partition'),
  getFreeFileBytes: native<() => number>('tin_get_free_file_bytes'),
};

export const wifi = {
  watchDisconnects: native<() => void>('tin_watch_wifi_disconnects'),
  /** Describes the latest disconnect. */
  getFailure: native<() => WifiJoinResult>('tin_get_wifi_failure'),
};

export const SocketState = { connecting: 0, open: 1, closed: 2 };
type Socket = Handle<'socket'>;

export const socket = {
  open: native<
    (host: string, port: number, isSecure: boolean, path: string, headerLines: string) => Socket
  >('tin_open_socket'),
  getState: native<(socket: Socket) => number>('tin_get_socket_state'),
  sendMessage: native<(socket: Socket, bytes: Uint8Array) => void>('tin_send_socket_message'),
  takeMessage: native<(socket: Socket) => ArrayBuffer | undefined>('tin_take_socket_message'),
  close: native<(socket: Socket) => void>('tin_close_socket'),
};

export const httpExchange = {
  create:
    native<(url: string, method: string, timeoutMs: number, maxBodyBytes: number) => void>(
      'tin_create_exchange',
    ),
  setHeader: native<(name: string, value: string) => void>('tin_set_exchange_header'),
  start: native<(body: Uint8Array) => void>('tin_start_exchange'),
  /** The status code or the failure, or undefined while the exchange runs. */
  getOutcome: native<() => number | HttpFailure | undefined>('tin_get_exchange_outcome'),
  getLocation: native<() => ArrayBuffer | undefined>('tin_get_exchange_location'),
  getBody: native<() => ArrayBuffer>('tin_get_exchange_body'),
  /** Must not be called while the exchange runs. */
  delete: native<() => void>('tin_delete_exchange'),
};

export const gpio = {
  /** Takes the pin from any peripheral and makes it an output. */
  drivePin: native<(pin: number, level: PinLevel) => void>('tin_drive_pin'),
  /** Also ends open-drain mode, which a later PWM, SPI, UART or RMT output on `pin` would inherit. */
  floatPin: native<(pin: number) => void>('tin_float_pin'),
  /** Turns the pin's output off and its pull-up on. */
  resetPin: native<(pin: number) => void>('tin_reset_pin'),
  writePin: native<(pin: number, level: PinLevel) => void>('tin_write_pin'),
  readPin: native<(pin: number) => PinLevel>('tin_read_pin'),
  readMillivolts: native<(pin: number) => number>('tin_read_millivolts'),
};

type Recorder = Handle<'pulse-recorder'>;

export const pulseRecorder = {
  open: native<(pin: number, pull: PinPull, minWidthUs: number) => Recorder>(
    'tin_open_pulse_recorder',
  ),
  enableOpenDrain: native<(recorder: Recorder) => void>('tin_enable_open_drain'),
  /** Also discards the recorded pulses. */
  sendTrigger:
    native<(recorder: Recorder, pin: number, level: PinLevel, durationUs: number) => void>(
      'tin_send_trigger_pulse',
    ),
  takeCount: native<(recorder: Recorder) => number>('tin_take_pulse_count'),
  getWidths: native<(recorder: Recorder) => ArrayBuffer>('tin_get_pulse_widths'),
  close: native<(recorder: Recorder) => void>('tin_close_pulse_recorder'),
};

export const ledc = {
  getChannelCount: native<() => number>('tin_get_pwm_channel_count'),
  configureTimer:
    native<(timerIndex: number, frequencyHz: number, resolutionBits: number) => void>(
      'tin_configure_pwm_timer',
    ),
  connectChannel:
    native<
      (
        index: number,
        timerIndex: number,
        dutyTicks: number,
        pin: number,
        isInverted: boolean,
      ) => void
    >('tin_connect_pwm_channel'),
  updateChannel:
    native<(index: number, timerIndex: number, dutyTicks: number) => void>(
      'tin_update_pwm_channel',
    ),
  stopChannel: native<(index: number) => void>('tin_stop_pwm_channel'),
};

type SpiDevice = Handle<'spi-device'>;

export const spi = {
  /** Returns the number of the host. */
  openBus: native<(sckPin: number, mosiPin: number, misoPin: number) => number>('tin_open_spi_bus'),
  closeBus: native<(host: number) => void>('tin_close_spi_bus'),
  openDevice:
    native<(host: number, csPin: number, frequencyHz: number, mode: number) => SpiDevice>(
      'tin_open_spi_device',
    ),
  /** `input` must be as long as `output`. */
  transfer:
    native<(device: SpiDevice, output: Uint8Array, input?: Uint8Array) => void>('tin_transfer_spi'),
  closeDevice: native<(device: SpiDevice) => void>('tin_close_spi_device'),
};

export const uart = {
  findFreePort: native<() => number>('tin_find_free_uart'),
  open: native<(port: number, baudRate: number, txPin: number, rxPin: number) => void>(
    'tin_open_uart',
  ),
  read: native<(port: number) => ArrayBuffer | undefined>('tin_read_uart'),
  write: native<(port: number, bytes: Uint8Array) => void>('tin_write_uart'),
  close: native<(port: number) => void>('tin_close_uart'),
};

/** These do nothing on the classic chip, which has no USB. */
export const usbSerial = {
  open: native<() => void>('tin_open_usb_serial'),
  read: native<() => ArrayBuffer | undefined>('tin_read_usb_serial'),
  write: native<(bytes: Uint8Array) => void>('tin_write_usb_serial'),
};

type Strip = Handle<'strip'>;

export const pixels = {
  open: native<(pin: number) => Strip>('tin_open_pixels'),
  write: native<(strip: Strip, bytes: Uint8Array) => void>('tin_write_pixels'),
  close: native<(strip: Strip) => void>('tin_close_pixels'),
};

type I2sChannel = Handle<'i2s-channel'>;

export const i2s = {
  open: native<
    (sampleRateHz: number, bclk: number, lrclk: number, data: number, mclk: number) => I2sChannel
  >('tin_open_i2s'),
  write:
    native<
      (channel: I2sChannel, samples: Uint8Array, channelCount: number, gain: number) => number
    >('tin_write_i2s'),
  close: native<(channel: I2sChannel) => void>('tin_close_i2s'),
};

export const camera = {
  /** `pins` has the layout of `camera_pins_t`. Returns false when the driver does not start. */
  start: native<(pins: Int8Array, width: number, height: number) => boolean>('tin_start_camera'),
  captureFrame: native<(onChunk: (buffer: ArrayBuffer) => void) => boolean>('tin_capture_frame'),
  stop: native<() => void>('tin_stop_camera'),
};
