package media

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta"
	"github.com/kovidgoyal/imaging/prism/meta/jpegmeta"
)

// metadata is what changes how a file's pixels look. imaging.Decode is not used to apply it: its EXIF
// and ICC parsers loop or allocate without bound on a corrupt file. Here, corrupt metadata is ignored.
type metadata struct {
	// orientation is the EXIF value from 1 to 8, or 0 if there is none.
	orientation int
	// isDisplayP3 marks the color space of phone cameras. Any other is taken as sRGB.
	isDisplayP3 bool
}

const orientationTag = 0x0112

var orientationTransforms = map[int]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// applyTo returns source upright and in sRGB.
func (m metadata) applyTo(source image.Image) image.Image {
	if transform, isRotated := orientationTransforms[m.orientation]; isRotated {
		source = transform(source)
	}
	if !m.isDisplayP3 {
		return source
	}
	pipeline := meta.DISPLAY_P3.PipelineToSRGB()
	toByte := func(channel float64) uint8 { return uint8(min(max(channel, 0), 1)*255 + 0.5) }
	return imaging.AdjustFunc(source, func(pixel color.NRGBA) color.NRGBA {
		red, green, blue := pipeline.Transform(float64(pixel.R)/255, float64(pixel.G)/255, float64(pixel.B)/255)
		return color.NRGBA{R: toByte(red), G: toByte(green), B: toByte(blue), A: pixel.A}
	})
}

func readJPEGMetadata(file []byte) metadata {
	segments, err := jpegmeta.ExtractMetadata(bytes.NewReader(file))
	if err != nil || segments == nil {
		return metadata{}
	}
	profile, err := segments.ICCProfileData()
	// A profile's description is ASCII or UTF-16.
	isDisplayP3 := err == nil && bytes.Contains(bytes.ReplaceAll(profile, []byte{0}, nil), []byte("Display P3"))
	return metadata{orientation: readOrientation(segments.ExifData()), isDisplayP3: isDisplayP3}
}

// readPNGMetadata follows the signature with chunks of a length, a type, the data and a checksum.
func readPNGMetadata(file []byte) metadata {
	for offset := 8; offset+8 <= len(file); offset += 12 + int(binary.BigEndian.Uint32(file[offset:])) {
		if string(file[offset+4:offset+8]) == "eXIf" {
			return metadata{orientation: readOrientation(file[offset+8:])}
		}
	}
	return metadata{}
}

// readWebPMetadata follows the RIFF header with chunks of a type, a length and data of even length.
func readWebPMetadata(file []byte) metadata {
	for offset := 12; offset+8 <= len(file); {
		if string(file[offset:offset+4]) == "EXIF" {
			return metadata{orientation: readOrientation(file[offset+8:])}
		}
		length := int(binary.LittleEndian.Uint32(file[offset+4:]))
		offset += 8 + length + length%2
	}
	return metadata{}
}

// readOrientation searches the first directory of EXIF data. An entry has 12 bytes, with its tag first
// and its value at byte 8.
func readOrientation(exif []byte) int {
	exif = bytes.TrimPrefix(exif, []byte("Exif\x00\x00"))
	if len(exif) < 8 {
		return 0
	}
	var order binary.ByteOrder = binary.BigEndian
	if exif[0] == 'I' {
		order = binary.LittleEndian
	}
	directoryOffset := int(order.Uint32(exif[4:]))
	if directoryOffset+2 > len(exif) {
		return 0
	}
	entryCount, entries := int(order.Uint16(exif[directoryOffset:])), exif[directoryOffset+2:]
	for index := range min(entryCount, len(entries)/12) {
		if entry := entries[12*index:]; order.Uint16(entry) == orientationTag {
			return int(order.Uint16(entry[8:]))
		}
	}
	return 0
}
