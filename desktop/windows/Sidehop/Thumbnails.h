#pragma once

#include <winrt/Windows.Foundation.h>

#include <string>

namespace Sidehop {

// The result is a data URI. `pixelSize` is the length of the longer side.
winrt::Windows::Foundation::IAsyncOperation<winrt::hstring> LoadThumbnail(
    std::wstring path, uint32_t pixelSize);

} // namespace Sidehop
