// embedded:io/analog clips at 2.45 V, although the converter reads up to about 3.1 V.
#include "tin_binding.h"

#include "esp_adc/adc_cali_scheme.h"
#include "esp_adc/adc_oneshot.h"

#define ATTENUATION ADC_ATTEN_DB_12

static esp_err_t convert_to_millivolts(adc_unit_t unit, adc_channel_t channel, int raw_value,
                                       int *millivolts) {
  adc_cali_handle_t calibration;
#if ADC_CALI_SCHEME_CURVE_FITTING_SUPPORTED
  adc_cali_curve_fitting_config_t config = {.unit_id = unit, .chan = channel, .atten = ATTENUATION};
  esp_err_t error = adc_cali_create_scheme_curve_fitting(&config, &calibration);
  if (error != ESP_OK) return error;
  error = adc_cali_raw_to_voltage(calibration, raw_value, millivolts);
  adc_cali_delete_scheme_curve_fitting(calibration);
#else
  // default_vref applies to the early chips that have no reference voltage in eFuse.
  adc_cali_line_fitting_config_t config = {
      .unit_id = unit, .atten = ATTENUATION, .default_vref = 1100};
  esp_err_t error = adc_cali_create_scheme_line_fitting(&config, &calibration);
  if (error != ESP_OK) return error;
  error = adc_cali_raw_to_voltage(calibration, raw_value, millivolts);
  adc_cali_delete_scheme_line_fitting(calibration);
#endif
  return error;
}

void tin_read_millivolts(xsMachine *the) {
  static adc_oneshot_unit_handle_t converters[ADC_UNIT_2 + 1];
  adc_unit_t unit;
  adc_channel_t channel;
  throw_on_error(the, adc_oneshot_io_to_channel(INTEGER_ARGUMENT(0), &unit, &channel));
  if (!converters[unit]) {
    adc_oneshot_unit_init_cfg_t unit_config = {.unit_id = unit};
    throw_on_error(the, adc_oneshot_new_unit(&unit_config, &converters[unit]));
  }

  int raw_value, millivolts;
  adc_oneshot_chan_cfg_t channel_config = {.atten = ATTENUATION, .bitwidth = ADC_BITWIDTH_DEFAULT};
  throw_on_error(the, adc_oneshot_config_channel(converters[unit], channel, &channel_config));
  throw_on_error(the, adc_oneshot_read(converters[unit], channel, &raw_value));
  throw_on_error(the, convert_to_millivolts(unit, channel, raw_value, &millivolts));
  xsmcSetInteger(xsResult, millivolts);
}
