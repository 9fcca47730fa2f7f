package media

import "testing"

func FuzzReadMetadata(f *testing.F) {
	f.Add([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0aeXIfMM\x00\x2a\x00\x00\x00\x08\xff\xff"))
	f.Add([]byte("RIFF\x00\x00\x00\x00WEBPVP8X\xff\xff\xff\xff"))
	f.Add([]byte("\xff\xd8\xff\xe1\x00\x10Exif\x00\x00II\x2a\x00\xff\xff\xff\xff"))
	f.Fuzz(func(t *testing.T, file []byte) {
		for contentType, format := range imageFormats {
			if actual := format.readMetadata(file).orientation; actual < 0 {
				t.Errorf("orientation of %s is %d", contentType, actual)
			}
		}
	})
}
