/** Android's date and time dialogs. Set `picked` before one opens; without it, the dialog is dismissed. */
export const pickerDialog = { picked: undefined, failure: undefined, openedWith: undefined };

const dialog = (action) => ({
  dismiss: async () => true,
  async open(options) {
    if (pickerDialog.failure) throw pickerDialog.failure;
    pickerDialog.openedWith = options;
    return pickerDialog.picked
      ? { action, timestamp: +pickerDialog.picked, utcOffset: 0 }
      : { action: 'dismissedAction' };
  },
});

export const pickerModules = {
  RNCDatePicker: dialog('dateSetAction'),
  RNCMaterialDatePicker: dialog('dateSetAction'),
  RNCTimePicker: dialog('timeSetAction'),
  RNCMaterialTimePicker: dialog('timeSetAction'),
};
