from pydantic import TypeAdapter

from redloop.device_import.device_list import ListedDevice
from redloop.device_import.placement import DevicePlacement

# The JSON columns of DeviceImport.
DEVICES_ADAPTER = TypeAdapter(list[ListedDevice])
PLACEMENTS_ADAPTER = TypeAdapter(list[DevicePlacement])
