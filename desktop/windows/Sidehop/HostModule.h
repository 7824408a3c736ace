#pragma once

#include <winrt/Microsoft.ReactNative.h>

namespace Sidehop {

// Adds the native module `SidehopHost` to `app`. host/nativeHost.ts documents its methods.
void RegisterHostModule(winrt::Microsoft::ReactNative::ReactNativeWin32App const &app);

} // namespace Sidehop
